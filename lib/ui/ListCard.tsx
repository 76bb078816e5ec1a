import { Children, Fragment, type ReactElement, type ReactNode } from "react";

import { Card } from "./Card";
import { Divider } from "./Divider";

/** A card of a few rows, with a divider between each two. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={{ gap: 0, paddingVertical: 4 }}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={(row as ReactElement).key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
