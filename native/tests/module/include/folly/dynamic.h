#pragma once

// The only header from outside React Native that its TurboModule headers include. The module does
// not use this type, so a declaration is enough to compile it without Folly.
namespace folly {
struct dynamic {};
}  // namespace folly
