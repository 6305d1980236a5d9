import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/controls/Button';
import { TextField } from '../../components/fields/TextField';
import { Footer } from '../../components/layout/Footer';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Text } from '../../components/Text';
import { useReadClipboard, useRetailerLinkLookup } from '../../hooks/useRetailer';
import { getErrorMessage } from '../../i18n/errorMessage';
import { ROUTES } from '../../navigation/routes';
import { showSnackbar } from '../../stores/snackbarStore';
import { LinkHelp } from './LinkHelp';

export function RetailerLinkScreen({ navigation }) {
  const { t } = useTranslation();
  const lookup = useRetailerLinkLookup();
  const readClipboard = useReadClipboard();
  const [text, setText] = useState('');

  function openResult({ partId, draft }) {
    if (partId) {
      showSnackbar(t('retailer.link.alreadyInInventory'));
      navigation.replace(ROUTES.partDetail, { partId });
    } else {
      navigation.replace(ROUTES.partEdit, { draft });
    }
  }

  function submitLink(linkText) {
    lookup.mutate(linkText, { onSuccess: openResult });
  }

  function changeText(nextText) {
    setText(nextText);
    lookup.reset();
  }

  function submitPastedText(pastedText) {
    if (pastedText.trim() === '') {
      showSnackbar(t('retailer.link.emptyClipboard'));
      return;
    }
    setText(pastedText);
    submitLink(pastedText);
  }

  return (
    <Screen>
      <Header isModal title={t('retailer.link.title')} />
      <ScrollContent>
        <View style={styles.introduction}>
          <Text role="heading" variant="title">
            {t('retailer.link.heading')}
          </Text>
          <Text color="onSurfaceVariant">{t('retailer.link.message')}</Text>
        </View>
        <TextField
          label={t('retailer.link.field')}
          placeholder={t('retailer.link.placeholder')}
          value={text}
          error={lookup.isError && t('retailer.link.invalid')}
          onChangeText={changeText}
          onSubmitEditing={() => submitLink(text)}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
        />
        {lookup.isError && (
          <Text variant="secondary" style={styles.errorCause}>
            {getErrorMessage(t, lookup.error)}
          </Text>
        )}
        <Button
          isCompact
          variant="secondary"
          icon="clipboard-outline"
          label={t('retailer.link.paste')}
          onPress={() => readClipboard.mutate(undefined, { onSuccess: submitPastedText })}
        />
        <LinkHelp />
      </ScrollContent>
      <Footer>
        <Button
          label={t('retailer.link.continue')}
          isLoading={lookup.isPending || lookup.isSuccess}
          onPress={() => submitLink(text)}
        />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: 6, marginBottom: 4 },
  errorCause: { marginTop: -10 },
});
