import { use, useEffect, useState, type ReactElement } from 'react';
import { Image, View } from 'react-native';

import { usePictureUri } from '@/src/features/pictures';

import type { Paper } from '../paper';
import { Ink, InkLines } from './ink';
import { LookContext } from './paper-styles';

const LOGO = { width: 88, height: 52 };

function Logo({ uri }: { uri: string }): ReactElement {
  const { parts } = use(LookContext);
  const [shape, setShape] = useState(1);
  useEffect(
    () =>
      Image.getSize(
        uri,
        (width, height) => setShape(width / height),
        () => setShape(1),
      ),
    [uri],
  );
  const width = Math.min(LOGO.width, LOGO.height * shape);

  return (
    <View aria-hidden style={parts.logo}>
      <Image
        source={{ uri }}
        resizeMode="contain"
        fadeDuration={0}
        style={{ width, height: width / shape }}
      />
    </View>
  );
}

export function Masthead({ paper }: { paper: Paper }): ReactElement {
  const { parts } = use(LookContext);
  const { shop, title, number } = paper;
  const logo = usePictureUri(shop.logoUrl);

  return (
    <View style={parts.masthead}>
      <View style={parts.shop}>
        {logo ? <Logo uri={logo} /> : null}
        <View style={parts.shopWords}>
          <Ink kind="display" variant="heading" style={parts.shopName}>
            {shop.name}
          </Ink>
          <InkLines lines={shop.lines} style={parts.shopLine} />
        </View>
      </View>
      <View style={parts.titleBlock}>
        <Ink kind="display" variant="heading" style={parts.title}>
          {title}
        </Ink>
        {number ? (
          <Ink kind="display" variant="strong" style={parts.number}>
            {number}
          </Ink>
        ) : null}
      </View>
    </View>
  );
}
