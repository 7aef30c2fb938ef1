import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import type { Recogniser } from '@/domain/recogniser/recogniser';
import { hasCode } from '@/lib/api/api-error';
import { locationIsAllowed } from '@/lib/device/location';
import { cachedAccount } from '@/lib/features/account/account';
import { useFindPlaces, useLocateDevice } from '@/lib/features/places/places';
import { useSaveProfile } from '@/lib/features/profile/profile';
import { loadRecogniser, useRecogniser } from '@/lib/features/skills/recogniser';
import {
  type Answers,
  type Dialogue,
  type Reply,
  type Step,
  useOnboardingDraft,
} from '@/stores/onboarding-draft';
import { useWantedJob } from '@/stores/wanted-job';
import { choose, confirm, correct, finishedProfile, NEW_DIALOGUE, openStep } from './dialogue';
import { hear, offerPosition, placeQueryIn } from './hear';
import { startFromJob } from './wanted-job';

export interface Onboarding {
  dialogue: Dialogue;
  step: Step | undefined;
  waitingFor: 'recogniser' | 'place' | 'position' | 'save' | undefined;
  failure: { error: Error; retry: () => void } | undefined;
  /** Answers with the draft's unsent text. */
  send: () => void;
  /** Confirms what is ticked, along with what is typed but not yet sent. */
  goOn: () => void;
  choose: (answers: Partial<Answers>) => void;
  confirm: (answers?: Partial<Answers>) => void;
  correct: (step: Step) => void;
  locate: () => void;
  save: () => void;
}

type Turn = (loaded: Recogniser) => void;

const UNDERSTOOD: Reply[] = ['skillsStated', 'skillsOfJob', 'skillsDenied'];

const latest = (): Dialogue => useOnboardingDraft.getState().dialogue ?? NEW_DIALOGUE;

/** Runs the dialogue on the stored draft, and saves the profile with its last answer. */
export function useOnboarding(): Onboarding {
  const dialogue = useOnboardingDraft((draft) => draft.dialogue) ?? NEW_DIALOGUE;
  const step = openStep(dialogue);
  const client = useQueryClient();
  const recogniser = useRecogniser();
  const loading = useMutation<Recogniser, Error, Turn>({ mutationFn: loadRecogniser });
  const finding = useFindPlaces();
  const locating = useLocateDevice();
  const saving = useSaveProfile();

  const save = (): void => {
    const profile = finishedProfile(latest());
    if (profile) saving.mutate(profile);
  };

  const moveTo = (next: Dialogue): void => {
    // A failure, or a result that is still to come, belongs to the turn that is over.
    [loading, finding, locating, saving].forEach(({ reset }) => reset());
    useOnboardingDraft.setState({ dialogue: next });
    save();
  };

  /** Runs at once, or as soon as the recogniser has come. */
  const withRecogniser = (turn: Turn): void =>
    recogniser ? turn(recogniser) : loading.mutate(turn, { onSuccess: turn });

  const hearUnsent = (loaded: Recogniser): void => {
    const said = useOnboardingDraft.getState().unsent.trim();
    if (!said) return;
    const answer = (places?: Dialogue['offeredPlaces']): void => {
      useOnboardingDraft.setState(({ unsent }) => ({ unsent: unsent.trim() === said ? '' : unsent }));
      moveTo(hear(latest(), said, loaded, places));
    };
    const query = placeQueryIn(latest(), said, loaded);
    if (!query) return answer();
    locating.reset();
    finding.mutate(query, {
      onSuccess: answer,
      onError: (error) => hasCode(error, 'place_not_found') && answer(),
    });
  };
  const send = (): void => withRecogniser(hearUnsent);

  const goOn = (loaded: Recogniser): void => {
    const turns = latest().exchanges.length;
    hearUnsent(loaded);
    const reply = latest().exchanges[turns]?.reply;
    if (openStep(latest()) === step && (!reply || UNDERSTOOD.includes(reply)))
      moveTo(confirm(latest(), loaded));
  };

  const { mutate: findPosition } = locating;
  const locate = useCallback(
    () =>
      findPosition(undefined, {
        onSuccess: (position) => useOnboardingDraft.setState({ dialogue: offerPosition(latest(), position) }),
      }),
    [findPosition],
  );

  const wantedJob = useWantedJob();
  useEffect(() => {
    if (wantedJob) useOnboardingDraft.setState({ dialogue: startFromJob(latest(), wantedJob) });
  }, [wantedJob]);

  const placeIsNew =
    step === 'place' && !dialogue.answers.place && !dialogue.exchanges.some((turn) => turn.step === 'place');
  useEffect(() => {
    if (placeIsNew) void locationIsAllowed().then((allowed) => allowed && locate());
  }, [placeIsNew, locate]);

  useEffect(() => {
    return () => {
      if (cachedAccount(client)?.profile) useOnboardingDraft.setState({ dialogue: null, unsent: '' });
    };
  }, [client]);

  const calls = [
    {
      name: 'recogniser',
      call: loading,
      retry: () => loading.variables && withRecogniser(loading.variables),
    },
    { name: 'place', call: finding, retry: send },
    { name: 'position', call: locating, retry: locate },
    { name: 'save', call: saving, retry: save },
  ] as const;

  return {
    dialogue,
    step,
    waitingFor: calls.find(({ call }) => call.isPending)?.name,
    failure: calls.flatMap(({ call: { error }, retry }) => (error ? [{ error, retry }] : []))[0],
    send,
    choose: (answers) => moveTo(choose(dialogue, answers)),
    goOn: () => withRecogniser(goOn),
    confirm: (answers = {}) => withRecogniser((loaded) => moveTo(confirm(choose(latest(), answers), loaded))),
    correct: (corrected) => moveTo(correct(dialogue, corrected)),
    locate,
    save,
  };
}
