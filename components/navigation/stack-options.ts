import { colors } from '@/components/shared/theme/colors';

/** Each screen draws its own header. */
export const stackOptions = { headerShown: false, contentStyle: { backgroundColor: colors.page } };
