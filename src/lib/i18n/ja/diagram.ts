import type { Translations } from '../en';

export const diagram: Translations['diagram'] = {
  side: { front: '前面', rear: '背面' },
  door: { front: '前面扉', rear: '背面扉' },
  deviceFace: '機器正面',
  description: {
    summary:
      '有効奥行 {{rackDepth}} mm、前アングル {{frontRail}} mm、後アングル {{rearRail}} mm のラックに、奥行 {{deviceDepth}} mm の機器を{{orientation}}搭載した側面図：{{details}}。',
    orientation: { front: '前面側から', rear: '背面側から' },
    clearance: '{{label}} {{length}} mm で {{verdict}}',
    separator: '、',
  },
};
