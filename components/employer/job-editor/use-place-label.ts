import { type Control, useWatch } from 'react-hook-form';
import type { JobInput } from '@/domain/schemas/job';
import { useCompany } from '@/lib/features/company/company';
import { usePlacesWhileTyping } from '@/lib/features/places/places';

/** The place that the job would be saved at. */
export function usePlaceLabel(control: Control<JobInput>): string {
  const company = useCompany();
  const [typed, chosenLat] = useWatch({ control, name: ['address', 'lat'] });
  const address = typed?.trim() ?? '';
  const places = usePlacesWhileTyping(address).data?.items ?? [];
  const place = places.find(({ lat }) => lat === chosenLat) ?? places[0];
  return address ? (place?.label ?? address) : company.placeLabel;
}
