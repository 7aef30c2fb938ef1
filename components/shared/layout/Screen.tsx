import { useIsFocused } from '@react-navigation/native';
import Head from 'expo-router/head';
import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { type ColumnWidth, ColumnWidthContext } from './Column';
import { Header, type HeaderProps } from './Header';
import { useArrivalFocus } from './use-arrival-focus';

/** What a layout puts here shows under the header of each of its screens. */
export const ScreenBannerContext = createContext<ReactNode>(null);

export function ScreenTop(header: HeaderProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const banner = useContext(ScreenBannerContext);
  const focused = useIsFocused();
  return (
    <View className="bg-surface" style={{ paddingTop: top }}>
      <Header {...header} />
      {focused && banner}
    </View>
  );
}

interface ScreenProps extends HeaderProps {
  /** The screen draws its own top, and keeps it clear of the status bar. */
  bare?: boolean;
  width?: ColumnWidth;
  children: ReactNode;
}

export function Screen({ bare, width = 'narrow', children, ...header }: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const { left, right } = useSafeAreaInsets();
  const focused = useIsFocused();
  const screen = useArrivalFocus(focused);

  // In a browser, a tab that was left stays on the page, where the keyboard would still reach it.
  return (
    <View
      ref={screen}
      role="main"
      {...(Platform.OS === 'web' && { tabIndex: -1, 'aria-label': header.title })}
      className={`flex-1 bg-page web:outline-none ${focused ? '' : 'web:invisible'}`}
      style={{ paddingLeft: left, paddingRight: right }}
    >
      {Platform.OS === 'web' && (
        <Head>
          <title>{t('pageTitle', { title: header.title })}</title>
        </Head>
      )}
      <ColumnWidthContext value={width}>
        {!bare && <ScreenTop {...header} />}
        <View className="flex-1">{children}</View>
      </ColumnWidthContext>
    </View>
  );
}
