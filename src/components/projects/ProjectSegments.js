import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../controls/SegmentedControl';

/** Switches a project's page between its 'lines' and its 'steps'. */
export function ProjectSegments({ lineCount, stepCount, value, onChange }) {
  const { t } = useTranslation();
  const options = [
    { value: 'lines', label: t('projects.segments.lines', { count: lineCount }) },
    { value: 'steps', label: t('projects.segments.steps', { count: stepCount }) },
  ];
  return <SegmentedControl options={options} value={value} onChange={onChange} />;
}
