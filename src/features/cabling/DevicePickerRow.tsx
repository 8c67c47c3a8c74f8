import { useState } from 'react';
import type { IconComponent } from '../../core/ui/icons';
import { ListRow } from '../../core/ui/ListRow';
import { ListSheet, MAX_SHORT_LIST_LENGTH } from '../../core/ui/ListSheet';
import { SearchField } from '../../core/ui/SearchField';

const NO_DEVICE_TITLE = 'None';

interface Device {
  readonly id: string;
  readonly label: string;
}

interface DevicePickerRowProps<Item extends Device> {
  label: string;
  icon: IconComponent;
  selected: Item | undefined;
  /** Called only while the picker is open. */
  listDevices: () => readonly Item[];
  /** Says what to do when there is no device to choose. */
  emptyText: string;
  describeDevice: (device: Item) => string | undefined;
  onChange: (device: Item | undefined) => void;
}

/** A row that shows the assigned camera or head-end and opens a sheet to choose another. */
export function DevicePickerRow<Item extends Device>(props: DevicePickerRowProps<Item>) {
  const { label, icon, selected } = props;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={label}
        value={selected?.label ?? NO_DEVICE_TITLE}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DeviceSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function DeviceSheet<Item extends Device>({
  label,
  selected,
  listDevices,
  emptyText,
  describeDevice,
  onChange,
  onClose,
}: DevicePickerRowProps<Item> & { onClose: () => void }) {
  const [devices] = useState(listDevices);
  const [query, setQuery] = useState('');

  function renderRow({ device }: { device?: Item }) {
    const isSelected = device?.id === selected?.id;
    return (
      <ListRow
        title={device?.label ?? NO_DEVICE_TITLE}
        subtitle={device && describeDevice(device)}
        isSelected={isSelected}
        onPress={() => {
          if (!isSelected) onChange(device);
          onClose();
        }}
      />
    );
  }

  const searchText = query.trim().toLowerCase();
  const matches = devices.filter((device) =>
    `${device.label} ${describeDevice(device) ?? ''}`.toLowerCase().includes(searchText),
  );
  return (
    <ListSheet
      title={label}
      subtitle={devices.length === 0 ? emptyText : undefined}
      items={[{}, ...matches.map((device) => ({ device }))]}
      renderRow={renderRow}
      searchField={
        devices.length >= MAX_SHORT_LIST_LENGTH && (
          <SearchField value={query} onChangeText={setQuery} placeholder="Search" />
        )
      }
      onClose={onClose}
    />
  );
}
