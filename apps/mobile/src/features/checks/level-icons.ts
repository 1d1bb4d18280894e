import type { CheckLevel } from '@photo-calorie/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { IconSource } from '../../components/icon.tsx';

export const LEVEL_ICONS: Record<CheckLevel, IconSource> = {
  critical: OctagonAlert,
  noteworthy: TriangleAlert,
  notRated: CircleQuestionMark,
  unremarkable: CircleCheck,
};
