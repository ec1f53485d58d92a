// The features of a wing form no cycle. This is a pass of its own because it must not see flows and screens, which use any feature.
import wings from './wings.js';

export default {
  forbidden: [
    {
      name: 'feature-cycle',
      comment: 'Move the shared part into the lower feature, make the call a flow, or merge the two.',
      severity: 'error',
      scope: 'folder',
      from: {},
      to: { circular: true },
    },
  ],
  options: {
    ...wings.options,
    includeOnly: '^(backend|frontend)/src/features/',
    exclude: '-screen\\.tsx$',
  },
};
