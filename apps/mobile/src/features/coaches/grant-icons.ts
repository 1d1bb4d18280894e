import type { Grant } from '@photo-calorie/api-contract';
import Camera from 'lucide-react-native/icons/camera';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Weight from 'lucide-react-native/icons/weight';
import type { IconSource } from '../../components/icon.tsx';

export const GRANT_ICONS: Record<Grant, IconSource> = {
  diary: NotebookText,
  weight: Weight,
  scans: Camera,
  labs: FlaskConical,
  mealPlan: ChefHat,
  profileConditions: HeartPulse,
};
