export const guide = {
  title: 'How to measure',
  orientation: 'Mounting direction',
  mountedFrom: { front: 'From the front', rear: 'From the rear' },
  rackFigure: 'Side view of a rack, marked with the six dimensions listed below',
  cableFigure: 'A cable leaving a device, marked with its connector length and bend radius',
  instruction: {
    rackDepthMm:
      'Inside of the front door to inside of the rear door. Stop at a latch or PDU that is in the way.',
    frontRailMm: 'From where D starts to the face of the front rail.',
    rearRailMm:
      'From where D starts to the outer face of the rear rail. This is not the rail spacing.',
    deviceDepthMm: 'Back of the mounting ears to the rear panel.',
    frontProtrusionMm: 'Bezel and handles on the device’s face, from the rail that holds it.',
    rearProtrusionMm: 'Power supply handles beyond the device’s rear panel.',
    connectorLengthMm:
      'From the panel to where the cable can start to bend, with the transceiver and boot.',
    bendRadiusMm: 'The minimum on the cable’s datasheet. It is added to the connector length.',
    kitDepthMm:
      'From the rail that holds the device’s face to the end of the rail kit or its cable arm.',
  },
};
