const parseRanges = text =>
  text
    .trim()
    .split(/\s+/)
    .map(range => {
      const [first, last = first] = range.split('-');
      return [parseInt(first, 16), parseInt(last, 16)];
    });

// The characters that each PDF font draws. A test holds these lists against the
// font files. `latin` is the app's own font, and also has Greek and Cyrillic.
export const fontCoverage = {
  latin: parseRanges(`
    20-7e a0-377 37a-37f 384-38a 38c 38e-3a1 3a3-3e1 3f0-52f 1d00-1df9
    1dfb-1f15 1f18-1f1d 1f20-1f45 1f48-1f4d 1f50-1f57 1f59 1f5b 1f5d 1f5f-1f7d
    1f80-1fb4 1fb6-1fc4 1fc6-1fd3 1fd6-1fdb 1fdd-1fef 1ff2-1ff4 1ff6-1ffe
    2000-200a 2010-2027 202f-205f 2070-2071 2074-208e 2090-209c 20a0-20c0
    2100-215f 2212 2c60-2c7f a640-a69f a722-a7ca fb00-fb06`),
  hebrew: parseRanges(`
    591-5c7 5d0-5ea 5ef-5f4 fb1d-fb36 fb38-fb3c fb3e fb40-fb41 fb43-fb44
    fb46-fb4f`),
  arabic: parseRanges(`
    600-6ff 750-77f 870-88e 890-891 898-8ff fb50-fbc2 fbd3-fd8f fd92-fdc7
    fdf0-fdff fe70-fe74 fe76-fefc`),
  devanagari: parseRanges('900-97f a830-a839 a8e0-a8ff'),
  thai: parseRanges('e01-e3a e3f-e5b'),
  korean: parseRanges('1100-11ff 3131-318e ac00-d7a3'),
  emoji: parseRanges(`
    20e3 2194-2199 21a9-21aa 231a-231b 2328 23cf 23e9-23f3 23f8-23fa 24c2
    25aa-25ab 25b6 25c0 25fb-25fe 2600-2604 260e 2611 2614-2615 2618 261d 2620
    2622-2623 2626 262a 262e-262f 2638-263a 2640 2642 2648-2653 265f-2660 2663
    2665-2666 2668 267b 267e-267f 2692-2697 2699 269b-269c 26a0-26a1 26a7
    26aa-26ab 26b0-26b1 26bd-26be 26c4-26c5 26c8 26ce-26cf 26d1 26d3-26d4
    26e9-26ea 26f0-26f5 26f7-26fa 26fd 2702 2705 2708-270d 270f 2712 2714 2716
    271d 2721 2728 2733-2734 2744 2747 274c 274e 2753-2755 2757 2763-2764
    2795-2797 27a1 27b0 27bf 2934-2935 2b05-2b07 2b1b-2b1c 2b50 2b55 1f004 1f0cf
    1f170-1f171 1f17e-1f17f 1f18e 1f191-1f19a 1f1e6-1f1ff 1f201-1f202 1f21a
    1f22f 1f232-1f23a 1f250-1f251 1f300-1f321 1f324-1f393 1f396-1f397
    1f399-1f39b 1f39e-1f3f0 1f3f3-1f3f5 1f3f7-1f4fd 1f4ff-1f53d 1f549-1f54e
    1f550-1f567 1f56f-1f570 1f573-1f57a 1f587 1f58a-1f58d 1f590 1f595-1f596
    1f5a4-1f5a5 1f5a8 1f5b1-1f5b2 1f5bc 1f5c2-1f5c4 1f5d1-1f5d3 1f5dc-1f5de
    1f5e1 1f5e3 1f5e8 1f5ef 1f5f3 1f5fa-1f64f 1f680-1f6c5 1f6cb-1f6d2
    1f6d5-1f6d9 1f6dc-1f6e5 1f6e9 1f6eb-1f6ec 1f6f0 1f6f3-1f6fc 1f7e0-1f7eb
    1f7f0 1f90c-1f93a 1f93c-1f945 1f947-1f9ff 1fa70-1fa7c 1fa80-1fac6 1fac8
    1facc-1fadd 1fadf-1faeb 1faef-1fafa e0030-e0039 e0061-e007a e007f`),
  // Simplified and traditional Chinese, Japanese, and common symbols.
  han: parseRanges(`
    2160-216b 2170-217b 2190-2193 221a 221e 2248 2260 2264-2265 2460-25a9
    25b2-25b3 25bc-25bd 25c6-25c7 25cb 25ce-25cf 2605-2606 2713 2e80-2e99
    2e9b-2ef3 2f00-2fd5 3000-303f 3041-3096 3099-30ff 3105-312f 3190-31bb
    31f0-321e 3220-332b 332d-4db5 4e00-9fef fa0e-fa0f fa11 fa13-fa14 fa1f fa21
    fa23-fa24 fa27-fa29 fe30-fe52 ff01-ff9f ffe0-ffe6`),
};
