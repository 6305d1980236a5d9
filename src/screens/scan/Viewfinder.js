import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/controls/Button';
import { Text } from '../../components/Text';
import { GUTTER, RADII } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';

const MAX_FRAME_SIZE = 232;
const MIN_FRAME_SIZE = 96;
const MAX_FRAME_MARGIN = 84;
const MIN_FRAME_MARGIN = 44;
const CAPTION_HEIGHT = 64;
/** Room for the repeat button and the snackbar below it. */
const IDLE_FOOTER_HEIGHT = 210;

/** The frame to aim with, and the session's progress. The frame yields to a panel or keyboard. */
export function Viewfinder({ session: { scan, addedBags, repeatLastBag } }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [height, setHeight] = useState(Infinity);
  const availableHeight = height - CAPTION_HEIGHT - (scan ? 0 : IDLE_FOOTER_HEIGHT);
  const frameSize = Math.min(MAX_FRAME_SIZE, availableHeight - MIN_FRAME_MARGIN);
  const marginTop = Math.min(MAX_FRAME_MARGIN, availableHeight - frameSize);
  const hasFrame = frameSize >= MIN_FRAME_SIZE;
  const lastBag = addedBags.at(-1);

  const hint = t(scan?.code.kind === 'bag' ? 'scan.hint.bin' : 'scan.hint.aim');
  const caption = lastBag ? t('scan.bagCount', { count: addedBags.length }) : hint;

  return (
    <View style={styles.container} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      {hasFrame && (
        <>
          <View style={[styles.frame, { width: frameSize, height: frameSize, marginTop }]} />
          <View style={styles.caption}>
            <Text
              variant="secondary"
              color="onSurface"
              maxFontSizeMultiplier={1.3}
              style={styles.captionText}
            >
              {caption}
            </Text>
          </View>
        </>
      )}
      {!scan && lastBag && (
        <Button
          isCompact
          variant="secondary"
          icon="copy-outline"
          label={t('scan.repeat', { part: lastBag.partNumber })}
          onPress={repeatLastBag}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: GUTTER,
    overflow: 'hidden',
  },
  frame: {
    borderWidth: 3,
    borderRadius: 28,
    borderColor: colors.primary,
  },
  caption: {
    maxWidth: 300,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADII.card,
    backgroundColor: colors.scrim,
  },
  captionText: { textAlign: 'center' },
}));
