export { defineTexts } from '@/domain/texts/define-texts';
