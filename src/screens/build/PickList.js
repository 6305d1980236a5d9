import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CheckMark } from '../../components/controls/CheckMark';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/layout/ListRow';
import { SectionList } from '../../components/layout/SectionList';
import { PartThumbnail } from '../../components/parts/PartThumbnail';
import { Text } from '../../components/Text';
import { getPartTitle } from '../../domain/inventory/part';
import { useFormatters } from '../../hooks/useFormatters';
import { ShortfallBanner } from './ShortfallBanner';

const getBinId = (pick) => pick.binId;

/** `plan` is the result of `planBuild`. */
export function PickList({ plan, checkedIds, checkedCount, onToggle, header }) {
  const { t } = useTranslation();
  const { picks, shortLines } = plan;

  const listHeader = (
    <View style={styles.header}>
      {header}
      {shortLines.length > 0 && <ShortfallBanner shortLines={shortLines} />}
      {picks.length > 0 && (
        <View style={styles.progress}>
          <Text variant="label">
            {t('build.picks.progress', { checkedCount, pickCount: picks.length })}
          </Text>
          <ProgressBar
            progress={checkedCount / picks.length}
            color={checkedCount === picks.length ? 'success' : 'primary'}
          />
        </View>
      )}
    </View>
  );

  return (
    <SectionList
      items={picks}
      getSectionKey={getBinId}
      renderHeading={(pick) => <BinHeading name={pick.binName} note={pick.binNote} />}
      renderItem={(pick) => (
        <PickRow pick={pick} isChecked={checkedIds.includes(pick.id)} onToggle={onToggle} />
      )}
      ListHeaderComponent={listHeader}
      ListEmptyComponent={
        <EmptyState
          icon="file-tray-outline"
          title={t('build.picks.empty.title')}
          message={t('build.picks.empty.message')}
        />
      }
    />
  );
}

function BinHeading({ name, note }) {
  return (
    <View style={styles.bin}>
      <Icon name="file-tray-outline" size={18} />
      <Text role="heading" variant="header" style={styles.binName}>
        {name}
      </Text>
      {Boolean(note) && (
        <Text variant="caption" numberOfLines={2} style={styles.binNote}>
          {note}
        </Text>
      )}
    </View>
  );
}

function PickRow({ pick: { id, part, binName, quantity }, isChecked, onToggle }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const title = getPartTitle(part);
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      aria-label={t('build.picks.label', { quantity, part: title, bin: binName })}
      leading={
        <>
          <CheckMark isChecked={isChecked} />
          <PartThumbnail part={part} size={42} />
        </>
      }
      title={title}
      subtitle={part.partNumber ? part.description : part.brand}
      color={isChecked ? 'caption' : undefined}
      trailing={
        <Text variant="title" color={isChecked ? 'caption' : undefined}>
          {formatNumber(quantity)}
        </Text>
      }
      onPress={() => onToggle(id)}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 14, paddingTop: 6 },
  progress: { gap: 8, marginTop: 4 },
  bin: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  binName: { flexShrink: 1 },
  binNote: { flex: 1, textAlign: 'right' },
});
