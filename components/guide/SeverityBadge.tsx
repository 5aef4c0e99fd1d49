import type { ReactNode } from "react";

import Tag from "@/components/ui/Tag";
import type { Severity } from "@/lib/catalogueTypes";
import { capitalizeText } from "@/lib/textFormatting";

const BADGE_STYLES = {
  deadly: { iconName: "skull", contentColor: "surface" },
  harmful: { iconName: "warning", contentColor: "foreground" },
  inedible: { iconName: "close-circle", contentColor: "foreground" },
} as const;

type SeverityBadgeProps = { severity: Severity };

export default function SeverityBadge({ severity }: SeverityBadgeProps): ReactNode {
  return <Tag label={capitalizeText(severity)} fillColor={severity} {...BADGE_STYLES[severity]} />;
}
