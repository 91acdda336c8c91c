-- The library's resources and news. A row belongs to the curators as a group, so it has no author.
CREATE TABLE articles (
  id uuid PRIMARY KEY,
  kind text NOT NULL CHECK (kind IN ('resource', 'news')),
  title text NOT NULL,
  lang text NOT NULL CHECK (lang IN ('en', 'hi', 'bn', 'ta', 'te', 'mr', 'kn', 'ml', 'gu', 'or')),
  topic text NOT NULL,
  -- The text, in Markdown.
  body_rich text NOT NULL,
  -- Derived on write: see features/library/deriveTextFields.ts.
  summary text NOT NULL,
  reading_minutes integer NOT NULL,
  search_text text NOT NULL,
  is_published boolean NOT NULL DEFAULT false,
  -- The first publication. It stays when the article is unpublished, so that news alerts once.
  published_at timestamptz(3) CHECK (published_at IS NOT NULL OR NOT is_published),
  updated_at timestamptz(3) NOT NULL,
  -- Written by a language model and not reviewed by a curator.
  is_unreviewed boolean NOT NULL DEFAULT false,
  -- The seed loader never changes a row that a curator has edited or deleted.
  is_curator_edited boolean NOT NULL DEFAULT false,
  -- A deleted row keeps its id and loses its text.
  is_deleted boolean NOT NULL DEFAULT false CHECK (NOT (is_deleted AND is_published))
);

CREATE INDEX ON articles (published_at DESC, id DESC) WHERE is_published;
