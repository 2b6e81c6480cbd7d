const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    forbid(
      'core-stands-alone',
      { path: '^packages/core/' },
      { path: '^(apps|packages)/', pathNot: '^packages/core/' },
    ),
    forbid(
      'phone-code-has-no-node',
      { path: '^packages/(core|api|cartography)/src/' },
      { dependencyTypes: ['core'] },
    ),
    forbid('packages-know-no-apps', { path: '^packages/' }, { path: '^apps/' }),
    forbid(
      'api-and-cartography-use-only-core',
      { path: '^packages/(api|cartography)/' },
      { path: '^packages/', pathNot: '^packages/(core|$1)/' },
    ),
    forbid('atlas-knows-no-api', { path: '^packages/atlas/' }, { path: '^packages/api/' }),
    forbid('apps-stand-apart', { path: '^apps/([^/]+)/' }, { path: '^apps/', pathNot: '^apps/$1/' }),
    forbid('the-phone-has-no-atlas', { path: '^apps/mobile/' }, { path: '^packages/atlas/' }),
    forbid(
      'features-meet-at-their-index',
      { path: '^apps/([^/]+)/src/features/([^/]+)/' },
      {
        path: '^apps/$1/src/features/',
        pathNot: ['^apps/$1/src/features/$2/', '/features/[^/]+/index\\.tsx?$'],
      },
    ),
    forbid(
      'foundations-know-no-features',
      { path: '^apps/[^/]+/src/(database|http|platform|ui)/' },
      { path: '/src/features/' },
    ),
    forbid('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: ['\\.test\\.tsx?$', '/testing/', '/dist/', '^apps/mobile/(ios|android)/'] },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
