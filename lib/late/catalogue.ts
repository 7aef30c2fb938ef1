export { commonSkillsInArea } from '@/domain/catalogue/occupations';
export { broaderSkills, skillLabel } from '@/domain/catalogue/skills';
export * from '@/domain/recogniser/answers';
export { areasForSkills } from '@/domain/recogniser/areas';
export { recognise, warmUpRecogniser } from '@/domain/recogniser/recognise';
export { searchSkills } from '@/domain/recogniser/search';
