import { useTranslation } from 'react-i18next';

import { StepperField } from '../../components/fields/StepperField';
import { Card } from '../../components/layout/Card';
import { calculateBuildableCount, MAX_BUILD_COUNT } from '../../domain/projects/build';

export function BuildCountCard({ lines, value, onChange }) {
  const { t } = useTranslation();
  const hint =
    lines.length > 0
      ? t('build.count.buildable', { count: calculateBuildableCount(lines) })
      : t('build.count.noParts');
  return (
    <Card>
      <StepperField
        label={t('build.count.label')}
        hint={hint}
        value={value}
        min={1}
        max={MAX_BUILD_COUNT}
        onChange={onChange}
      />
    </Card>
  );
}
