import { META, standardNotice, type Notice } from './notices';

/** What ships inside other packages, or comes with them through Gradle and CocoaPods. */
export const EMBEDDED: readonly Notice[] = [
  standardNotice('MIT', ['Ionicons'], 'Copyright (c) Drifty Co. (Ionic)'),
  standardNotice('MIT', ['react-native-vector-icons'], 'Copyright (c) 2015 Joel Arvidsson'),
  standardNotice('MIT', ['Fresco', 'Hermes', 'Yoga'], META),
  standardNotice('MIT', ['Brotli'], 'Copyright (c) the Brotli Authors'),
  standardNotice('MIT', ['fast_float'], 'Copyright (c) the fast_float authors'),
  standardNotice('MIT', ['fmt'], 'Copyright (c) 2012 - present, Victor Zverovich and {fmt} contributors'),
  standardNotice(
    'BSD-3-Clause',
    ['double-conversion', 'glog', 'SocketRocket'],
    'double-conversion: Copyright (c) the V8 project authors. All rights reserved.',
    'glog: Copyright (c) Google Inc. All rights reserved.',
    'SocketRocket: Copyright (c) Facebook, Inc. All rights reserved.',
  ),
  standardNotice('Apache-2.0', [
    'AndroidX',
    'Apache Commons',
    'fbjni',
    'Folly',
    'Guava',
    'Kotlin',
    'Material Components',
    'Media3',
    'OkHttp',
    'Okio',
    'SoLoader',
  ]),
];
