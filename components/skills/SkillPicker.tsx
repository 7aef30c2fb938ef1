import { type ReactElement, type ReactNode, type Ref, useEffect, useImperativeHandle, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';
import { DictatedField } from '@/components/dictation/DictatedField';
import { Field, type FieldText } from '@/components/shared/forms/Field';
import { SkillBoard, type SkillBoardProps } from './SkillBoard';
import { SkillMatches } from './SkillMatches';
import { type SkillTarget, useSkillEntry } from './use-skill-entry';
import type { PendingInput } from '@/components/shared/forms/use-pending-input';

interface SkillPickerProps extends SkillBoardProps, SkillTarget, FieldText {
  pendingInput: PendingInput;
  /** Shown under the chosen skills. */
  children?: ReactNode;
  ref?: Ref<Pick<TextInput, 'focus'>>;
}

/** One field for a word, a job title or a sentence. Enter, or the form's Save, adds the skills that the text states. */
export function SkillPicker({
  label,
  hideLabel,
  optional,
  hint,
  error,
  ref,
  pendingInput,
  getValue,
  takesCoreSkills,
  children,
  ...board
}: SkillPickerProps): ReactElement {
  const { t } = useTranslation('pickers');
  const { value, onChange, max, suggestions = [] } = board;
  const { text, setText, reading, typical, problem, take, change } = useSkillEntry({
    getValue,
    takesCoreSkills,
    onChange,
    max,
  });
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => ({ focus: () => input.current?.focus() }), []);

  useEffect(() =>
    pendingInput.register(async () => {
      const taken = await take();
      if (!taken) input.current?.focus();
      return taken;
    }),
  );

  return (
    <View role="group" aria-label={label}>
      <Field label={label} hideLabel={hideLabel} optional={optional}>
        <SkillBoard {...board} suggestions={[...typical, ...suggestions]} onChange={change}>
          {children}
          <DictatedField
            {...{ label, hint }}
            ref={input}
            error={problem ?? error}
            hideLabel
            icon="search"
            placeholder={t('skills.placeholder')}
            autoComplete="off"
            enterKeyHint="done"
            blurOnSubmit={false}
            value={text}
            onChangeText={setText}
            onSubmitEditing={() => void take()}
          />
          {reading && (
            <SkillMatches
              reading={reading}
              isNew={(id) => !value.includes(id)}
              onAdd={(skillIds) => void take(skillIds)}
            />
          )}
        </SkillBoard>
      </Field>
    </View>
  );
}
