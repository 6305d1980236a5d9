import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADII } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { Photo } from '../photos/Photo';
import { PhotoButton } from '../photos/PhotoButton';
import { Text } from '../Text';

/**
 * One step, numbered from 1. `photo` is `{ path }`, `{ uri }` or falsy, and opens in the viewer.
 */
export function StepView({ number, text, photo }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.step}>
      <StepNumber number={number} />
      <View style={styles.content}>
        {text !== '' && (
          <Text selectable style={styles.text}>
            {text}
          </Text>
        )}
        {Boolean(photo) && (
          <PhotoButton photo={photo} label={t('projects.steps.viewPhoto', { number })}>
            <Photo {...photo} style={styles.photo} />
          </PhotoButton>
        )}
      </View>
    </View>
  );
}

export function StepNumber({ number }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="heading"
      aria-label={t('projects.steps.name', { number })}
      style={styles.number}
    >
      <Text variant="label" color="link" maxFontSizeMultiplier={1.3}>
        {number}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: 12, paddingVertical: 14 },
  number: {
    minWidth: 30,
    height: 30,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.primaryContainer,
  },
  content: { flex: 1, gap: 12 },

  text: { paddingTop: 4, fontSize: 15, lineHeight: 22 },
  photo: { width: '100%', aspectRatio: 4 / 3, borderRadius: RADII.card },
}));
