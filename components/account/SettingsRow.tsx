import type { ComponentProps, ReactElement } from "react";

import { IconHolder, ListRow } from "@/components/ui";
import type { IconName } from "@/constants/labels";

type SettingsRowProps = Omit<ComponentProps<typeof ListRow>, "leading"> & { icon: IconName };

export function SettingsRow({ icon, ...rowProps }: SettingsRowProps): ReactElement {
  return <ListRow {...rowProps} leading={<IconHolder icon={icon} size={36} />} />;
}
