import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { Icon, type IconName } from '@/components/shared/content/Icon';
import { Text } from '@/components/shared/content/Text';
import { Button } from '@/components/shared/controls/Button';
import { Touchable } from '@/components/shared/controls/Touchable';
import { scrollDefaults } from '@/components/shared/layout/scroll-defaults';
import { Sheet } from '@/components/shared/overlays/Sheet';
import { colors } from '@/components/shared/theme/colors';
import { type Area, AREAS } from '@/domain/vocabulary';
import { useRecogniser } from '@/lib/features/skills/recogniser';
import { SkillLimitNotice, type SkillSelection, SkillTicks } from './SkillTicks';

const SKILLS_AT_FIRST = 12;
const SKILLS_PER_MORE = 40;

const AREA_ICONS: Record<Area, IconName> = {
  logistics: 'cube-outline',
  manufacturing: 'cog-outline',
  trades: 'hammer-outline',
  hospitality: 'restaurant-outline',
  retail: 'cart-outline',
  office: 'desktop-outline',
  service: 'headset-outline',
  other: 'shapes-outline',
};

interface Browsing extends SkillSelection {
  exclude: string[];
}

function AreaSkills({ area, exclude, ...selection }: Browsing & { area: Area }): ReactElement {
  const { t } = useTranslation(['pickers', 'common']);
  const [shown, setShown] = useState(SKILLS_AT_FIRST);
  const recogniser = useRecogniser();
  const skills = useMemo(() => recogniser?.commonSkillsInArea(area) ?? [], [recogniser, area]);
  const skillIds = skills.filter((id) => !exclude.includes(id));
  if (!recogniser)
    return <ActivityIndicator aria-label={t('common:loading')} color={colors.action} className="p-4" />;
  return (
    <View className="gap-2 px-4 pb-3">
      <SkillTicks label={t(`common:area.${area}`)} skillIds={skillIds.slice(0, shown)} {...selection} />
      {shown < skillIds.length && (
        <Button
          compact
          variant="link"
          label={t('skills.more')}
          onPress={() => setShown(shown + SKILLS_PER_MORE)}
        />
      )}
    </View>
  );
}

function AreaSection({ startsOpen, ...props }: Browsing & { area: Area; startsOpen: boolean }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(startsOpen);
  const label = t(`area.${props.area}`);
  return (
    <View className="border-b border-hairline">
      <Touchable
        aria-label={label}
        aria-expanded={open}
        className="flex-row items-center gap-3 bg-surface p-4 web:-outline-offset-2"
        onPress={() => setOpen(!open)}
      >
        <Icon name={AREA_ICONS[props.area]} color="action" />
        <Text weight="semibold" className="flex-1">
          {label}
        </Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      {open && <AreaSkills {...props} />}
    </View>
  );
}

interface SkillBrowserProps extends Browsing {
  visible: boolean;
  /** These come first. */
  areas: Area[];
  onClose: () => void;
}

export function SkillBrowser({ visible, areas, onClose, ...browsing }: SkillBrowserProps): ReactElement {
  const { t } = useTranslation(['pickers', 'common']);
  const footer = (
    <>
      <SkillLimitNotice {...browsing} />
      <View className="flex-row items-center gap-4">
        <Text variant="label" color="muted">
          {t('skills.chosen', { count: browsing.value.length })}
        </Text>
        <Button label={t('common:done')} className="flex-1" onPress={onClose} />
      </View>
    </>
  );
  return (
    <Sheet tall visible={visible} title={t('skills.browse')} footer={footer} onClose={onClose}>
      <ScrollView {...scrollDefaults}>
        {[...new Set([...areas, ...AREAS])].map((area) => (
          <AreaSection key={area} area={area} startsOpen={area === areas[0]} {...browsing} />
        ))}
      </ScrollView>
    </Sheet>
  );
}
