export { containsPhoneNumber } from '@/domain/phone';
export { companySchema } from '@/domain/schemas/company';
export { jobSchema } from '@/domain/schemas/job';
export { firstNameSchema, profileSchema } from '@/domain/schemas/profile';
