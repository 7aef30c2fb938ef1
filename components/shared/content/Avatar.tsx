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

// A logo lies whole inside a rounded square, as a circle would cut its corners off.
const LOGO = { scale: 0.82, rounding: 0.22 };

export function Avatar({ name, uri, size = 48 }: AvatarProps): ReactElement {
  const [brokenUri, setBrokenUri] = useState<string>();
  const initial = /[\p{L}\p{N}]/u.exec(name)?.[0].toUpperCase() ?? '?';
  const hasLogo = uri && uri !== brokenUri;

  return (
    <View
      aria-hidden
      className={`items-center justify-center border border-hairline ${hasLogo ? 'bg-surface' : 'bg-action-tint'}`}
      style={{ width: size, height: size, borderRadius: size * (hasLogo ? LOGO.rounding : 0.5) }}
    >
      {hasLogo ? (
        <Picture
          uri={uri}
          onError={() => setBrokenUri(uri)}
          style={{ width: size * LOGO.scale, height: size * LOGO.scale, backgroundColor: colors.surface }}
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
