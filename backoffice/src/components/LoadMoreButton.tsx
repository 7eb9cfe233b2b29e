import {Button} from '@mui/material';
import {useTranslate} from 'react-admin';

interface LoadMoreButtonProps {
  query: {
    hasNextPage: boolean;
    isFetchingNextPage: boolean;
    fetchNextPage: () => unknown;
  };
}

export function LoadMoreButton({query}: LoadMoreButtonProps) {
  const translate = useTranslate();
  return query.hasNextPage ? (
    <Button
      fullWidth
      loading={query.isFetchingNextPage}
      sx={{mt: 1}}
      onClick={() => query.fetchNextPage()}
    >
      {translate('common.loadMore')}
    </Button>
  ) : null;
}
