import { memo, type ReactElement, useEffect, useId } from 'react';
import { Platform, View } from 'react-native';
import {
  ApplicantHeading,
  type ApplicantHeadingProps,
} from '@/components/employer/applicants/ApplicantHeading';
import { SelectBox, type SelectBoxProps } from '@/components/employer/applicants/SelectBox';
import { Touchable } from '@/components/shared/controls/Touchable';
import type { Applicant } from '@/domain/types/application';

interface DeskRowProps extends ApplicantHeadingProps, SelectBoxProps {
  isOpen: boolean;
  onOpen: (applicant: Applicant) => void;
}

export const DeskRow = memo(function DeskRow({
  isOpen,
  onOpen,
  selected,
  onSelect,
  ...heading
}: DeskRowProps): ReactElement {
  const { applicant } = heading;
  const id = useId();
  useEffect(() => {
    if (isOpen && Platform.OS === 'web') document.getElementById(id)?.scrollIntoView({ block: 'nearest' });
  }, [id, isOpen]);

  return (
    <View
      id={id}
      role="group"
      aria-label={applicant.firstName}
      className={`flex-row items-center border-b border-hairline pl-4 ${isOpen ? 'bg-fill' : 'bg-surface'}`}
    >
      {isOpen && <View className="absolute inset-y-0 left-0 w-[3px] bg-action" />}
      <SelectBox applicant={applicant} selected={selected} onSelect={onSelect} />
      <Touchable
        aria-current={isOpen}
        className="flex-1 flex-row py-2.5 pr-3 web:-outline-offset-4"
        onPress={() => onOpen(applicant)}
      >
        <ApplicantHeading brief {...heading} />
      </Touchable>
    </View>
  );
});
