import * as UI from '../../src/components/common';

export function ArtworkPage() {
  return (
    <>
      <UI.Logo hasWordmark />
      <UI.Row isWrapping>
        {UI.ILLUSTRATION_NAMES.map((name) => (
          <UI.Stack key={name} align="center" gap={0}>
            <UI.Illustration name={name} width={160} />
            <UI.Text variant="caption">{name}</UI.Text>
          </UI.Stack>
        ))}
      </UI.Row>
      <UI.HeroCard>
        <UI.Row isWrapping>
          {UI.STORE_CATEGORIES.map((category) => (
            <UI.StoreArtwork key={category} category={category} />
          ))}
        </UI.Row>
      </UI.HeroCard>
      <UI.Row isWrapping gap={6}>
        {UI.STORE_CATEGORIES.map((category) => (
          <UI.IconTile key={category} {...UI.getCategoryIcon(category)} />
        ))}
      </UI.Row>
    </>
  );
}
