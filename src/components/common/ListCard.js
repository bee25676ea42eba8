import { Children, Fragment } from 'react';
import { Card } from './Card';
import { Divider } from './Divider';

/** A card of rows with dividers between them. */
export function ListCard({ children, ...props }) {
  return (
    <Card isPadded={false} {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}
