export const adapter = {
  title: 'Adapter',
  none: { title: 'No adapter yet', subtitle: 'Plug one in, then choose it below.' },
  status: {
    disconnected: 'Disconnected',
    connecting: 'Connecting…',
    initialising: 'Setting up…',
    live: 'Live',
  },
  description: '{{label}} · {{transport}}',
  transports: { label: 'Connection type', bluetooth: 'Bluetooth', wifi: 'Wi-Fi' },
  connect: 'Connect',
  disconnect: 'Disconnect',
  retryNow: 'Try now',
  retrying: 'Trying…',
  retriesAutomatically: 'Tries again by itself',
  editVehicle: 'Edit vehicle',
  readings: {
    title: 'Readings from this vehicle',
    available: '{{name}}: available',
    unavailable: '{{name}}: not available',
  },
  failures: {
    bluetoothDenied: {
      title: 'Bluetooth not allowed',
      fix: 'Allow Waymeter to use Bluetooth (“Nearby devices” on Android) to reach a Bluetooth adapter. Wi-Fi adapters work without it.',
    },
    bluetoothOff: { title: 'Bluetooth is off', fix: 'Switch Bluetooth on to find and reach your adapter.' },
    bluetoothUnsupported: {
      title: 'No Bluetooth',
      fix: 'This device has no suitable Bluetooth. Use a Wi-Fi adapter instead.',
    },
    unreachable: {
      title: 'Adapter not found',
      fix: 'Check that it is plugged in with its light on, and that no other phone or app is connected to it.',
      wifiFix:
        'Join the adapter’s Wi-Fi network and check the host and port. On an iPhone, also allow Local Network for Waymeter.',
    },
    noResponse: {
      title: 'Adapter not answering',
      fix: 'Unplug it for a few seconds and plug it back in. Check that the device you chose is an ELM327 adapter.',
    },
    connectionLost: {
      title: 'Connection lost',
      fix: 'Keep the phone near the adapter, and check that it sits firmly in the port.',
    },
    noVehicle: {
      title: 'Ignition is off',
      fix: 'The adapter works, but the vehicle isn’t answering. Switch the ignition on or start the engine.',
    },
  },
  bluetooth: {
    requestTitle: 'Find your adapter',
    requestMessage: 'Waymeter needs Bluetooth to find your adapter and read engine data.',
    allow: 'Allow Bluetooth',
    paired: 'Paired devices',
    pairedDevice: 'Paired',
    pairNew: 'Pair a new adapter',
    pairNewHint: 'The PIN is usually 1234 or 0000',
    pairedFailed: 'Couldn’t list paired devices',
    connected: 'Connected',
    nearby: 'Nearby',
    signal: { strong: 'Strong signal', fair: 'Fair signal', weak: 'Weak signal' },
    searching: 'Searching…',
    searchAgain: 'Search again',
    nothingNearby: 'No Bluetooth LE adapters found',
    searchFailed: 'The search failed. On Android 11 and older it needs Location.',
  },
  permission: {
    off: 'Switched off on this phone',
    requestable: 'Needed for Bluetooth adapters',
    denied: 'Blocked in your phone’s settings',
  },
  wifi: {
    hint: 'First join the adapter’s network in your phone’s Wi-Fi settings. It is often called “WiFi_OBDII” or “V-LINK”.',
    host: 'Host',
    port: 'Port',
    hostInvalid: 'Enter an IP address such as {{example}}, or a host name.',
    hostHasPort: 'Enter only the address here, without a port or “http://”.',
    portInvalid: 'Use 1 to {{max}}.',
    submit: 'Connect over Wi-Fi',
  },
  forget: {
    action: 'Forget this adapter',
    title: 'Forget {{label}}?',
    message: '{{vehicle}} will no longer connect to it. Your trips keep their engine data.',
    confirm: 'Forget',
  },
  help: {
    title: 'Help',
    guide: {
      title: 'How to connect',
      subtitle: 'Four steps',
      plug: {
        title: '1. Plug in the adapter',
        text: 'The OBD-II port is usually under the dashboard, on the driver’s side.',
      },
      ignition: {
        title: '2. Switch the ignition on',
        text: 'The adapter’s light comes on. The engine doesn’t have to run.',
      },
      pair: {
        title: '3. Pair or join, if needed',
        text: 'Join a Wi-Fi adapter’s network. On Android, pair a Bluetooth adapter first. Bluetooth LE adapters need neither.',
      },
      choose: {
        title: '4. Choose it here',
        text: 'From then on, Waymeter connects by itself whenever you drive this vehicle.',
      },
    },
    fixes: {
      title: 'Adapter not showing?',
      subtitle: 'Quick fixes',
      power: {
        title: 'Wake it up',
        text: 'Many adapters sleep when the car is off. Start the engine, or plug it in again.',
      },
      otherApps: { title: 'Close other car apps', text: 'An adapter talks to one app on one phone at a time.' },
      iphone: {
        title: 'On an iPhone',
        text: 'Only Bluetooth LE (4.0 or later) and Wi-Fi adapters work. Don’t pair them in Settings.',
      },
      twoNames: {
        title: 'Two names?',
        text: 'Some adapters show up twice, such as “Android-Vlink” and “IOS-Vlink”. Try the other one.',
      },
    },
  },
} as const;
