// The library's mock has a `default` export, but lacks the flag that Babel
// needs to import it.
require('@gorhom/bottom-sheet/mock').__esModule = true;
