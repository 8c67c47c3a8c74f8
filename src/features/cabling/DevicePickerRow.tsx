import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { ListCard } from '../../core/ui/Card';
import { Divider } from '../../core/ui/Divider';
import type { IconComponent } from '../../core/ui/icons';
import { ListRow } from '../../core/ui/ListRow';
import { SearchField } from '../../core/ui/SearchField';
import { Sheet } from '../../core/ui/Sheet';

/** Longer lists get a search field and are virtualized. */
const MAX_PLAIN_OPTION_COUNT = 12;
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
  describeDevice,
  onChange,
  onClose,
}: DevicePickerRowProps<Item> & { onClose: () => void }) {
  const [devices] = useState(listDevices);
  const [query, setQuery] = useState('');

  function renderRow(device: Item | undefined) {
    const isSelected = device?.id === selected?.id;
    return (
      <ListRow
        key={device?.id ?? NO_DEVICE_TITLE}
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

  if (devices.length <= MAX_PLAIN_OPTION_COUNT) {
    return (
      <Sheet title={label} onClose={onClose}>
        <ListCard>{[undefined, ...devices].map(renderRow)}</ListCard>
      </Sheet>
    );
  }

  const searchText = query.trim().toLowerCase();
  const matches = devices.filter((device) =>
    `${device.label} ${describeDevice(device) ?? ''}`.toLowerCase().includes(searchText),
  );
  return (
    <Sheet
      title={label}
      onClose={onClose}
      isScrollable={false}
      isFullHeight
      pinned={<SearchField value={query} onChangeText={setQuery} placeholder="Search" />}
    >
      <FlashList
        data={matches}
        extraData={selected}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => renderRow(item)}
        ListHeaderComponent={renderRow(undefined)}
        ItemSeparatorComponent={Divider}
        keyboardShouldPersistTaps="handled"
      />
    </Sheet>
  );
}
