// The address in a mail's List-Unsubscribe header: mail programs post to it, or open it in a browser.
export { default } from '@/app/unsubscribe';
