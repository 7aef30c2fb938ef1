import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { hasCode } from '@/lib/api/api-error';
import { useCompany } from '@/lib/features/company/company';
import { loadAdReader } from '@/lib/features/jobs/ad-reader';
import { fillFromAd, ownFields } from '@/lib/features/jobs/fill-from-ad';
import { useFindPlaces } from '@/lib/features/places/places';
import { loadRecogniser } from '@/lib/features/skills/recogniser';
import type { PastedAd } from '@/stores/job-drafts';
import { setFields } from './job-form';
import type { Editing } from './use-editing';

/** Fills the form from a pasted ad. The ad stays on the device: only its place is looked up. */
export function useAdReading({ form, draft }: Editing): UseMutationResult<void, Error, string> {
  const company = useCompany();
  const finding = useFindPlaces();

  async function leaveOutUnknownPlace(ad: PastedAd): Promise<void> {
    const { address } = ad.fields;
    if (!address) return;
    const unknown = await finding.mutateAsync(address).then(
      () => false,
      (error: unknown) => hasCode(error, 'place_not_found'),
    );
    if (!unknown || form.getValues('address') !== address) return;
    draft.setState({
      ad: {
        ...ad,
        fields: { ...ad.fields, address: null },
        leftOut: [...ad.leftOut, { reason: 'place', text: address }],
      },
    });
    setFields(form, { address: null });
  }

  return useMutation({
    mutationFn: async (text) => {
      const [{ readAd }, recogniser] = await Promise.all([loadAdReader(), loadRecogniser()]);
      const values = form.getValues();
      const own = ownFields(values, draft.getState());
      const { fields: read, leftOut } = readAd(
        text,
        recogniser,
        own.includes('title') ? { title: values.title } : {},
      );
      // An ad that names just the company's town is more exact at the company's address.
      const atCompany = read.address && company.address.includes(read.address);
      const { fields, kept } = fillFromAd(atCompany ? { ...read, address: null } : read, own);
      const { title, description } = { ...values, ...fields };
      const ad = { fields, kept, leftOut, title, description };
      draft.setState({ ad });
      setFields(form, fields);
      await leaveOutUnknownPlace(ad);
    },
  });
}
