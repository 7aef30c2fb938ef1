import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/shared/content/Card';
import { ApplicantDetails, type ApplicantDetailsProps } from './ApplicantDetails';
import { SelectBox, type SelectBoxProps } from './SelectBox';

/** An applicant's card on a phone. Memoised, so that ticking one does not draw sixty again. */
export const ApplicantCard = memo(function ApplicantCard({
  selected,
  onSelect,
  ...details
}: ApplicantDetailsProps & SelectBoxProps): ReactElement {
  const { applicant } = details;
  return (
    <Card flush role="group" aria-label={applicant.firstName}>
      <View className="px-4 py-3">
        <ApplicantDetails
          {...details}
          leading={<SelectBox applicant={applicant} selected={selected} onSelect={onSelect} />}
        />
      </View>
    </Card>
  );
});
