import { useFormContext } from "react-hook-form";
import { isSystemUntouched, SOUND_PRESET, SYSTEMS } from "@gablemark/domain";
import useDebouncedWatch from "../../hooks/useDebouncedWatch";
import PillButton from "../common/PillButton";
import RowGroup from "../common/RowGroup";
import Section from "../common/Section";
import { applyPreset } from "./PresetTiles";
import SystemRow from "./SystemRow";

const listUntouchedSystems = ({ systems }) =>
  Object.keys(SYSTEMS).filter((system) => isSystemUntouched(systems[system]));

function RestAreSoundButton() {
  const form = useFormContext();
  const untouchedSystems = useDebouncedWatch(listUntouchedSystems);

  function handlePress() {
    for (const system of listUntouchedSystems(form.getValues()))
      applyPreset(form, system, SOUND_PRESET);
  }

  if (untouchedSystems.length === 0) return null;
  return (
    <PillButton
      label="The rest are sound"
      kind="outline"
      onPress={handlePress}
    />
  );
}

function SystemsSection({ onOpenSystem, ...rowProps }) {
  return (
    <Section title="Systems">
      <RowGroup>
        {Object.keys(SYSTEMS).map((system) => (
          <SystemRow
            key={system}
            system={system}
            onOpen={() => onOpenSystem(system)}
            {...rowProps}
          />
        ))}
      </RowGroup>
      <RestAreSoundButton />
    </Section>
  );
}

export default SystemsSection;
