import { useEffect, useState } from 'react';
import { logged } from '@/platform/log';
import { notifier } from '@/platform/notifier';
import type { Permission } from '@/platform/notifier-types';
import { useOnReturn } from '@/state/on-return';

/** Whether the system lets the app notify, and the way to look again. It is looked up on each return. */
export function usePermission(): [Permission, () => void] {
  const [permission, setPermission] = useState<Permission>('granted');
  const check = () => void notifier.permission().then(setPermission, logged('notification permission'));
  useEffect(check, []);
  useOnReturn(check);
  return [permission, check];
}
