import { expect } from '@playwright/test';

/** For `prepare`: puts a recogniser that the test drives in the place of the browser's own. */
export function supplySpeechRecognition(context) {
  return context.addInitScript(() => {
    window.SpeechRecognition = window.webkitSpeechRecognition = class extends EventTarget {
      emit = (type, fields = {}) => this.dispatchEvent(Object.assign(new Event(type), fields));
      start = () => (window.listening = this);
      stop = () => {
        window.listening = undefined;
        this.emit('end');
      };
      abort = this.stop;
    };
  });
}

async function emit(page, type, fields) {
  await expect.poll(() => listeningLanguage(page)).toBeDefined();
  await page.evaluate((event) => window.listening.emit(...event), [type, fields]);
}

export const listeningLanguage = (page) => page.evaluate(() => window.listening?.lang);

export const speak = (page, transcript) =>
  emit(page, 'result', { resultIndex: 0, results: [[{ transcript }]] });

export const fallSilent = (page) => page.evaluate(() => window.listening.stop());

export async function refuseMicrophone(page) {
  await emit(page, 'error', { error: 'not-allowed' });
  await fallSilent(page);
}
