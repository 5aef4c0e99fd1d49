import type { ReactNode } from "react";
import { View } from "react-native";

import Button from "@/components/ui/Button";
import ClearButton from "@/components/ui/ClearButton";
import Icon from "@/components/ui/Icon";
import Notice from "@/components/ui/Notice";
import RowText from "@/components/ui/RowText";
import { usePositionRequest } from "@/hooks/usePositionRequest";
import { useTheme } from "@/hooks/useTheme";
import { formatGridReference } from "@/lib/gridReference";
import type { Position } from "@/lib/logTypes";
import { formatAccuracy, formatCoordinates } from "@/lib/position";
import { joinNonEmpty } from "@/lib/textFormatting";

type PositionCardProps = { position: Position; onRemove(): void };

function PositionCard({ position, onRemove }: PositionCardProps): ReactNode {
  const { tw, isLargeText } = useTheme();
  const gridReference = formatGridReference(position);
  const coordinatesText = formatCoordinates(position);
  const description = joinNonEmpty([gridReference && coordinatesText, formatAccuracy(position)], " · ");

  return (
    <View style={tw`flex-row items-center gap-2.5 rounded-2xl border border-divider bg-surface py-2 pl-4`}>
      {!isLargeText && <Icon name="location" color="primary" size={22} />}
      <RowText title={gridReference ?? coordinatesText} description={description} />
      <ClearButton label="Remove position" onPress={onRemove} />
    </View>
  );
}

type PositionFieldProps = { position: Position | null; onChange(position: Position | null): void };

export default function PositionField({ position, onChange }: PositionFieldProps): ReactNode {
  const { startRequest, isPending, errorMessage } = usePositionRequest(onChange);

  return (
    <>
      <Button
        label={isPending ? "Finding your position…" : "Use current position"}
        iconName="locate"
        variant="tonal"
        isBusy={isPending}
        onPress={startRequest}
      />
      {errorMessage && <Notice message={errorMessage} />}
      {position && <PositionCard position={position} onRemove={() => onChange(null)} />}
    </>
  );
}
