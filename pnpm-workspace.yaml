packages:
  - packages/*
# Native builds expect a flat node_modules.
nodeLinker: hoisted
# npm cannot read workspace:*, and it reads package.json when installing from a git URL.
linkWorkspacePackages: true
onlyBuiltDependencies:
  - better-sqlite3
# These work without their install scripts.
ignoredBuiltDependencies:
  - esbuild
  - exifreader
  - unrs-resolver
