import { type ReactElement, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';
import { DictatedField } from '@/components/dictation/DictatedField';
import { Field, type FieldText } from '@/components/shared/forms/Field';
import { announce } from '@/lib/device/announce';
import { useSkillLabel } from '@/lib/features/skills/skill-label';
import { readSkills } from '@/lib/features/skills/read-skills';
import { useSkillReading } from '@/lib/features/skills/use-skill-reading';
import { loadRecogniser } from '@/lib/features/skills/recogniser';
import { SkillBoard, type SkillBoardProps } from './SkillBoard';
import { SkillMatches } from './SkillMatches';

interface SkillPickerProps extends SkillBoardProps, FieldText {
  ref?: Ref<TextInput>;
}

/** One field for a word, a job title or a sentence. Enter adds the skills that the text states. */
export function SkillPicker({
  label,
  hideLabel,
  optional,
  hint,
  error,
  ref,
  ...board
}: SkillPickerProps): ReactElement {
  const { t } = useTranslation('pickers');
  const labelOf = useSkillLabel();
  const { value, onChange, max, exclude = [], suggestions = [] } = board;
  const [text, setText] = useState('');
  const [leftOver, setLeftOver] = useState<string[]>([]);
  const reading = useSkillReading(text);

  const isNew = (id: string): boolean => !value.includes(id) && !exclude.includes(id);

  const add = async (wanted?: string[]): Promise<void> => {
    const { stated, typical } = readSkills(text, await loadRecogniser());
    const added = (wanted ?? stated).filter(isNew).slice(0, Math.max(0, max - value.length));
    if (added.length === 0 && typical.length === 0) return;
    const rest = [...stated, ...typical].filter((id) => !added.includes(id));
    if (rest.length > 0) setLeftOver(rest);
    setText('');
    if (added.length === 0) return;
    onChange([...value, ...added]);
    announce(t('skills.added', { labels: added.map(labelOf).join(', ') }));
  };

  return (
    <View role="group" aria-label={label}>
      <Field label={label} hideLabel={hideLabel} optional={optional}>
        <SkillBoard
          {...board}
          suggestions={[...(reading?.typical.length ? reading.typical : leftOver), ...suggestions]}
        >
          <DictatedField
            {...{ label, hint, error, ref }}
            hideLabel
            icon="search"
            placeholder={t('skills.placeholder')}
            autoComplete="off"
            enterKeyHint="done"
            blurOnSubmit={false}
            value={text}
            onChangeText={setText}
            onSubmitEditing={() => add()}
          />
          {reading && <SkillMatches reading={reading} isNew={isNew} full={value.length >= max} onAdd={add} />}
        </SkillBoard>
      </Field>
    </View>
  );
}
