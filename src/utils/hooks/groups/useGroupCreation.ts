import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {v4 as generateUuid} from 'uuid';
import {useRuntime} from '../common/useRuntime';

/** Every attempt carries the same id, so a retry after a lost reply makes no second group. */
export function useGroupCreation() {
  const {api} = useRuntime();
  const [id] = useState(() => generateUuid());
  return useMutation({
    mutationFn: (name: string) => api.groups.createGroup({body: {id, name}}),
  });
}
