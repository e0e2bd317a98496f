package phoneinput

import (
	"bytes"
	"context"
	"embed"
	"encoding/json"
	"fmt"
	"html/template"
	"strings"

	"github.com/samber/lo"

	"tallylight/server/api"
	"tallylight/server/internal/apierror"
)

const defaultLanguage = "en"

var (
	//go:embed assets
	assets embed.FS
	//go:embed page.gohtml
	pageSource string
	//go:embed translations.json
	translationsJSON []byte

	pageTemplate    = template.Must(template.New("page").Option("missingkey=error").Parse(pageSource))
	textsByLanguage = lo.Must(parseTranslations())
)

// Page is the document that a phone opens.
type Page struct {
	HTML []byte
	// HasEnded means that the link does not exist, which is all that HTML then says.
	HasEnded bool
}

type pageData struct {
	Language   string
	Texts      map[string]any
	HasEnded   bool
	Field      api.PhoneInputField
	FieldTexts any
	MaxLength  int
}

// RenderPage does not claim the link, because a link preview also loads the page.
func (s *Service) RenderPage(ctx context.Context, linkID, language string) (Page, error) {
	link, found, err := s.findLink(ctx, linkID)
	if err != nil {
		return Page{}, fmt.Errorf("find phone link: %w", err)
	}
	language = selectLanguage(language)
	texts := textsByLanguage[language]
	var html bytes.Buffer
	err = pageTemplate.Execute(&html, pageData{
		Language:   language,
		Texts:      texts,
		HasEnded:   !found,
		Field:      link.Field,
		FieldTexts: texts[string(link.Field)],
		MaxLength:  maxLengthByField[link.Field],
	})
	return Page{HTML: html.Bytes(), HasEnded: !found}, err
}

// ReadAsset returns a file that the page references.
func ReadAsset(fileName string) ([]byte, error) {
	content, err := assets.ReadFile("assets/" + fileName)
	if err != nil {
		return nil, apierror.New(api.ErrorCodeNotFound, "asset %q does not exist", fileName)
	}
	return content, nil
}

// selectLanguage returns the page's language for a tag such as de or es-MX.
func selectLanguage(tag string) string {
	language, _, _ := strings.Cut(strings.ToLower(tag), "-")
	if _, found := textsByLanguage[language]; !found {
		return defaultLanguage
	}
	return language
}

func parseTranslations() (translations map[string]map[string]any, err error) {
	err = json.Unmarshal(translationsJSON, &translations)
	return translations, err
}
