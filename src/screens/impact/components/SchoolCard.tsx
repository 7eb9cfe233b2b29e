import {Card} from '../../../components/cards/Card';
import type {SchoolWithProgress} from '../../../utils/helpers/schoolProgress';
import {SchoolRow} from '../../give/components/SchoolRow';
import {TargetProgress} from './TargetProgress';

interface SchoolCardProps {
  school: SchoolWithProgress;
  onPress: () => void;
  className?: string;
}

export function SchoolCard({school, onPress, className = ''}: SchoolCardProps) {
  return (
    <Card onPress={onPress} className={`justify-between gap-3 ${className}`}>
      <SchoolRow school={school} />
      <TargetProgress school={school} />
    </Card>
  );
}
