import { META, standardNotice, type Notice } from './notices';

/** What ships inside other packages, or comes with them through Gradle and CocoaPods. */
export const EMBEDDED: readonly Notice[] = [
  standardNotice('MIT', ['Ionicons'], 'Copyright (c) Drifty Co. (Ionic)'),
  standardNotice('MIT', ['react-native-vector-icons'], 'Copyright (c) 2015 Joel Arvidsson'),
  standardNotice('MIT', ['Fresco', 'Hermes', 'Infer annotations', 'Yoga'], META),
  standardNotice('MIT', ['pika'], 'Copyright (c) 2026 Lukasz Kosmaty'),
  standardNotice('MIT', ['Brotli'], 'Copyright (c) the Brotli Authors'),
  standardNotice('MIT', ['fast_float'], 'Copyright (c) the fast_float authors'),
  standardNotice('MIT', ['fmt'], 'Copyright (c) 2012 - present, Victor Zverovich and {fmt} contributors'),
  standardNotice(
    'BSD-3-Clause',
    ['double-conversion', 'glog', 'jsr305', 'libjpeg-turbo', 'SocketRocket', 'zstd'],
    'double-conversion: Copyright (c) the V8 project authors. All rights reserved.',
    'glog: Copyright (c) Google Inc. All rights reserved.',
    'jsr305: Copyright (c) 2007-2009, JSR305 expert group. All rights reserved.',
    'libjpeg-turbo: Copyright (c) D. R. Commander and others. All rights reserved. This software is based in part on the work of the Independent JPEG Group.',
    'SocketRocket: Copyright (c) Facebook, Inc. All rights reserved.',
    `zstd: ${META} All rights reserved.`,
  ),
  standardNotice(
    'NCSA',
    ['LLVH'],
    'Copyright (c) 2003-2018 University of Illinois at Urbana-Champaign. All rights reserved.',
  ),
  standardNotice(
    'dtoa',
    ['dtoa'],
    'The author of this software is David M. Gay.',
    'Copyright (c) 1991, 1996, 2000, 2001 by Lucent Technologies.',
  ),
  standardNotice('Apache-2.0', [
    'AndroidX',
    'Apache Commons',
    'fbjni',
    'Folly',
    'Guava',
    'javax.inject',
    'Kotlin',
    'Material Components',
    'Media3',
    'OkHttp',
    'Okio',
    'SoLoader',
    'zstd-kmp',
  ]),
];
