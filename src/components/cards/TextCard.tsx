import {AppText} from '../AppText';
import {Card} from './Card';

export function TextCard({title, body}: {title: string; body: string}) {
  return (
    <Card className="gap-1">
      <AppText variant="strong" role="heading">
        {title}
      </AppText>
      <AppText>{body}</AppText>
    </Card>
  );
}
