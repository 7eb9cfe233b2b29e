import {Pressable, TextInput, View} from 'react-native';

/** Renders one button per marker. */
export function FakeMapView({markers, onMarkerPress, accessibilityLabel}) {
  return (
    <View aria-label={accessibilityLabel}>
      {markers.map(({id, title}) => (
        <Pressable
          key={id}
          role="button"
          aria-label={title}
          onPress={() => onMarkerPress?.(id)}
        />
      ))}
    </View>
  );
}

/** A text field that holds an ISO date. */
export function FakeDatePicker({value, onChange, accessibilityLabel}) {
  return (
    <TextInput
      aria-label={accessibilityLabel}
      value={value}
      onChangeText={onChange}
    />
  );
}
