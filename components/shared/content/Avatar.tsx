import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { colors } from '@/components/shared/theme/colors';
import { Picture } from './Picture';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  uri?: string | null;
  size?: number;
}

export function Avatar({ name, uri, size = 48 }: AvatarProps): ReactElement {
  const [brokenUri, setBrokenUri] = useState<string>();
  const initial = /[\p{L}\p{N}]/u.exec(name)?.[0].toUpperCase() ?? '?';

  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full border border-hairline bg-action-tint"
      style={{ width: size, height: size }}
    >
      {uri && uri !== brokenUri ? (
        <Picture
          uri={uri}
          onError={() => setBrokenUri(uri)}
          style={{ width: size, height: size, backgroundColor: colors.surface }}
        />
      ) : (
        <Text
          weight="bold"
          color="action-ink"
          allowFontScaling={false}
          style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
        >
          {initial}
        </Text>
      )}
    </View>
  );
}
