import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/controls/IconButton';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { darkTheme } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { ThemeContext } from '../../context/ThemeContext';
import { useCameraPermission } from '../../hooks/useCameraPermission';
import { CameraDeniedState } from './CameraDeniedState';
import { ScanResult } from './ScanResult';
import { useScanSession } from './useScanSession';
import { Viewfinder } from './Viewfinder';

/** Keeps the header readable over a white bag. */
const { scrim, backgroundTransparent } = darkTheme.colors;
const HEADER_GRADIENT = { colors: [scrim, scrim, backgroundTransparent], locations: [0, 0.6, 1] };
const HEADER_GRADIENT_HEIGHT = 110;

export function ScanScreen() {
  const { t } = useTranslation();
  const permission = useCameraPermission();
  const isFocused = useIsFocused();
  return (
    <ThemeContext value={darkTheme}>
      {isFocused && <StatusBar style="light" />}
      <Screen isFullBleed={permission === 'granted'}>
        {permission === 'granted' ? <Scanner /> : <Header isModal title={t('scan.title')} />}
        {permission === 'denied' && <CameraDeniedState />}
      </Screen>
    </ThemeContext>
  );
}

function Scanner() {
  const { t } = useTranslation();
  const { barcodeScanner, system } = useServices();
  const { top, bottom } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const session = useScanSession();
  const [isTorchOn, setIsTorchOn] = useState(false);

  useFocusEffect(
    useCallback(() => {
      const releaseWakeLock = system.keepScreenAwake();
      return () => {
        releaseWakeLock();
        setIsTorchOn(false);
      };
    }, [system]),
  );

  return (
    <>
      {isFocused && (
        <barcodeScanner.ScannerView
          isTorchOn={isTorchOn}
          onScan={session.handlePayload}
          style={StyleSheet.absoluteFill}
        />
      )}
      <LinearGradient
        {...HEADER_GRADIENT}
        style={[styles.gradient, { height: top + HEADER_GRADIENT_HEIGHT }]}
      />
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.fill}>
        <View style={[styles.fill, { paddingTop: top }]}>
          <Header isModal title={t('scan.title')}>
            <IconButton
              role="switch"
              aria-checked={isTorchOn}
              icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
              color={isTorchOn ? 'primary' : undefined}
              label={t('scan.torch')}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          </Header>
          <Viewfinder session={session} />
          {session.scan && <ScanResult key={session.scan.payload} session={session} />}
        </View>
      </KeyboardAvoidingView>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  gradient: { position: 'absolute', top: 0, left: 0, right: 0 },
});
