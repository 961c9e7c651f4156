import { memo, type ComponentType, type NamedExoticComponent } from 'react';
import { shallowEqual } from 'react-redux';

/** Like `memo`, but compares the fields of object props: a refetch makes a new object for every row. */
export function memoizeRow<Props extends object>(
  Row: ComponentType<Props>,
): NamedExoticComponent<Props> {
  return memo(Row, (previous: Props, next: Props) => {
    const propNames = Object.keys({ ...previous, ...next }) as (keyof Props)[];
    return propNames.every(name => shallowEqual(previous[name], next[name]));
  });
}
