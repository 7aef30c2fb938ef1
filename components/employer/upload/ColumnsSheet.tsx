import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/shared/content/Icon';
import { Pill } from '@/components/shared/content/Pill';
import { Text } from '@/components/shared/content/Text';
import { Button } from '@/components/shared/controls/Button';
import { Touchable } from '@/components/shared/controls/Touchable';
import { ChoiceChips } from '@/components/shared/forms/ChoiceChips';
import { Sheet } from '@/components/shared/overlays/Sheet';
import { COLUMNS, type JobTable } from '@/domain/uploads/job-table';

interface ColumnsSheetProps {
  table: JobTable;
  onApply: (columns: JobTable['columns']) => void;
  onClose: () => void;
}

const USES = ['unused', ...COLUMNS] as const;

export function ColumnsSheet({ table, onApply, onClose }: ColumnsSheetProps): ReactElement {
  const { t } = useTranslation('upload');
  const [columns, setColumns] = useState(table.columns);
  const [open, setOpen] = useState<number>();

  const choose = (use: (typeof USES)[number]): void => {
    const chosen = use === 'unused' ? null : use;
    setColumns(columns.map((column, at) => (at === open ? chosen : column)));
    setOpen(undefined);
  };

  return (
    <Sheet
      visible
      title={t('columns.title')}
      onClose={onClose}
      footer={<Button label={t('apply')} onPress={() => onApply(columns)} />}
    >
      {columns.map((column, at) => {
        const header = table.headers[at] || t('columns.unnamed', { number: at + 1 });
        const use = column ?? 'unused';
        return (
          <View key={at} className="gap-2">
            <Touchable
              aria-label={`${header}: ${t(`column.${use}`)}`}
              aria-expanded={open === at}
              className="flex-row items-center gap-2 rounded-xl"
              onPress={() => setOpen(open === at ? undefined : at)}
            >
              <View className="flex-1">
                <Text weight="semibold" numberOfLines={1}>
                  {header}
                </Text>
                <Text variant="small" color="muted" numberOfLines={1}>
                  {table.rows.find(({ cells }) => cells[at])?.cells[at]}
                </Text>
              </View>
              <View>
                <Pill label={t(`column.${use}`)} tone={column ? 'action' : 'neutral'} />
              </View>
              <Icon name={open === at ? 'chevron-up' : 'chevron-down'} />
            </Touchable>
            {open === at && (
              <ChoiceChips
                hideLabel
                label={header}
                options={USES}
                labelOf={(option) => t(`column.${option}`)}
                value={use}
                onChange={choose}
              />
            )}
          </View>
        );
      })}
    </Sheet>
  );
}
