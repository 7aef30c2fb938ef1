import type { AdWords } from '../../ads/ad-words';

export const AD_WORDS: AdWords = {
  tasks: 'tasks, responsibilities, duties, your role, the role, your mission',
  demands: 'requirements, your profile, qualifications, about you, you bring, skills',
  otherMatters: 'we offer, we provide, perks, about us, apply, application, salary, discount*',
  demanded: 'experience, knowledge, required, must, essential, licen*, fluent',
  plus: 'a plus, an advantage, advantageous, nice to have, preferred, desirable, a bonus',
  ideally: 'preferably, ideally',
  apprenticeship: 'apprentice*, internship',
  training: 'completed',
  beginnersWelcome: 'career changer*, no experience, beginner*, training provided',
  noBeginners: 'no beginners, not for beginners',
};
