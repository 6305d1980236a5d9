import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceRow } from '../../components/controls/ChoiceRow';
import { Banner } from '../../components/feedback/Banner';
import { TextField } from '../../components/fields/TextField';
import { FormSheet } from '../../components/sheets/FormSheet';
import { useCreateReport } from '../../hooks/useLibrary';
import { getErrorMessage } from '../../i18n/errorMessage';
import { showSnackbar } from '../../stores/snackbarStore';

/** Sent untranslated, for whoever runs the server. */
const REASONS = ['spam', 'offensive', 'dangerous', 'copied', 'other'];
const MAX_NOTE_LENGTH = 500;

/** `targetType` is 'project' or 'part'. */
export function ReportSheet({ targetType, cloudId, onClose }) {
  const { t } = useTranslation();
  const [reason, setReason] = useState(null);
  const [note, setNote] = useState('');
  const report = useCreateReport();

  function sendReport() {
    const reasonText = [reason, note.trim()].filter(Boolean).join(': ');
    report.mutate({ targetType, cloudId, reason: reasonText }, { onSuccess: handleSent });
  }

  function handleSent() {
    onClose();
    showSnackbar(t('library.report.sent'));
  }

  return (
    <FormSheet
      title={t(`library.report.${targetType}`)}
      message={t('library.report.message')}
      confirmLabel={t('library.report.send')}
      isConfirmDisabled={reason === null}
      isDirty={note.trim() !== ''}
      isLoading={report.isPending}
      onConfirm={sendReport}
      onClose={onClose}
    >
      {report.isError && (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          message={getErrorMessage(t, report.error)}
        />
      )}
      <View role="radiogroup">
        {REASONS.map((value) => (
          <ChoiceRow
            key={value}
            isChecked={value === reason}
            title={t(`library.report.reasons.${value}`)}
            onPress={() => setReason(value)}
          />
        ))}
      </View>
      <TextField
        label={t('library.report.note')}
        value={note}
        onChangeText={setNote}
        maxLength={MAX_NOTE_LENGTH}
        returnKeyType="done"
      />
    </FormSheet>
  );
}
