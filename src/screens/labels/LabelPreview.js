import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { LABEL_COLORS, RADII } from '../../constants/theme';
import {
  calculateNameFontSize,
  NAME_LINE_HEIGHT,
  NAME_PADDING,
} from '../../domain/labels/labelLayout';
import { createQrShape } from '../../domain/labels/qrCode';
import { createBinLink } from '../../domain/scan/barcode';
import { createStylesHook } from '../../hooks/useTheme';

const LABEL_WIDTH = 220;

/** One label as it will print, so in the system's font and with no font scaling. */
export function LabelPreview({ bin, paper }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { viewBox, path } = useMemo(() => createQrShape(createBinLink(bin.id)), [bin.id]);
  const scale = LABEL_WIDTH / paper.labelWidth;
  const codeSize = paper.codeSize * scale;
  const fontSize = calculateNameFontSize(bin.name, paper) * scale;
  const lineHeight = fontSize * NAME_LINE_HEIGHT;

  return (
    <View
      accessible
      role="img"
      aria-label={t('labels.preview', { name: bin.name })}
      style={styles.backdrop}
    >
      <View style={[styles.label, { height: paper.labelHeight * scale }]}>
        <Svg width={codeSize} height={codeSize} viewBox={viewBox}>
          <Path d={path} fill={LABEL_COLORS.ink} />
        </Svg>
        <NativeText
          allowFontScaling={false}
          style={[styles.name, { fontSize, lineHeight, marginRight: NAME_PADDING * scale }]}
        >
          {bin.name}
        </NativeText>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  backdrop: {
    // Holds the taller of the two labels, so that the controls below stay put.
    height: 164,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
    backgroundColor: colors.surfaceVariant,
  },
  label: {
    width: LABEL_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: 8,
    backgroundColor: LABEL_COLORS.paper,
    boxShadow: shadows.floating,
  },
  name: { flex: 1, minWidth: 0, color: LABEL_COLORS.ink, fontWeight: 'bold', textAlign: 'center' },
}));
