import { type ReactElement, useRef, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
import { Chip } from '@/components/shared/controls/Chip';
import { CHIP_GAP, findOverflow, type Overflow, type Size } from './fit-chips';

interface Props {
  chips: ReactElement[];
  fit: 'oneLine' | 'small';
}

/** Shows the chips that its height has room for, and "+N" for the others. A screen reader gets them all. */
export function FittedChips({ chips, fit }: Props): ReactElement {
  const sizes = useRef(new Map<string | null, Size>());
  const [overflow, setOverflow] = useState<Overflow>();
  const [counterSize, setCounterSize] = useState<Size>({ width: 0, height: 0 });
  // Cuts a long first chip short, so that it always shows beside the counter, and takes no room itself.
  const room = counterSize.width + 2 * CHIP_GAP;

  const measure = (part: string | null, { nativeEvent }: LayoutChangeEvent): void => {
    const known = sizes.current.set(part, nativeEvent.layout);
    const [box, counter] = [known.get(':box'), known.get(':counter')];
    if (part === ':counter') setCounterSize(nativeEvent.layout);
    const measured = chips.flatMap(({ key }) => known.get(key) ?? []);
    if (box && counter && measured.length === chips.length) setOverflow(findOverflow(measured, counter, box));
  };
  const shown = overflow?.shown ?? chips.length;

  // Chips without room keep their place, so that hiding them changes nothing that was measured.
  return (
    <View
      className="shrink overflow-hidden"
      style={{ minHeight: counterSize.height }}
      onLayout={(event) => measure(':box', event)}
    >
      <View className="flex-row flex-wrap items-start" style={{ gap: CHIP_GAP }}>
        {chips.map((chip, index) => (
          <View
            key={chip.key}
            className="max-w-full"
            style={index === 0 && chips.length > 1 && { paddingEnd: room, marginEnd: -room }}
          >
            <View style={{ opacity: index < shown ? 1 : 0 }} onLayout={(event) => measure(chip.key, event)}>
              {chip}
            </View>
          </View>
        ))}
      </View>
      <View
        aria-hidden
        testID="more-chips"
        style={{
          position: 'absolute',
          start: overflow?.start,
          top: overflow?.top,
          opacity: overflow ? 1 : 0,
        }}
        onLayout={(event) => (overflow ? undefined : measure(':counter', event))}
      >
        <Chip fit={fit} label={`+${chips.length - (overflow?.shown ?? 0)}`} />
      </View>
    </View>
  );
}
